interface SkiaObject {
  dispose(): void;
}

export interface DisposalScope {
  /** Returns `object` and disposes it when the scope ends. */
  add<T extends SkiaObject>(object: T): T;
}

/** Runs `callback`, then disposes what it added, newest first. */
export const runInDisposalScope = <T>(
  callback: (scope: DisposalScope) => T,
): T => {
  const objects: SkiaObject[] = [];
  try {
    return callback({
      add: object => {
        objects.push(object);
        return object;
      },
    });
  } finally {
    objects.reverse().forEach(object => object.dispose());
  }
};

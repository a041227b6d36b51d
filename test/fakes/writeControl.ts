/** Lets a test fail, delay and count the writes of a fake. */
export const createWriteControl = () => {
  let shouldFail = false;
  let writeCount = 0;
  let resumeSignal = Promise.resolve();

  return {
    /** A fake awaits this before it applies a write. */
    async startWrite() {
      await resumeSignal;
      if (shouldFail) {
        shouldFail = false;
        throw new Error('Injected write failure');
      }
      writeCount += 1;
    },
    failNextWrite() {
      shouldFail = true;
    },
    /** Returns the function that resumes the writes. */
    pauseWrites() {
      let resumeWrites;
      resumeSignal = new Promise(resolve => {
        resumeWrites = resolve;
      });
      return resumeWrites;
    },
    getWriteCount: () => writeCount,
  };
};

import type initCanvasKit from 'canvaskit-wasm';
import type {CardResources} from '../../lib/ShareCard/cardResources';
import {createCanvasKitResources} from './canvasKitResources';

declare const CanvasKitInit: typeof initCanvasKit;

const loadScript = (src: string): Promise<unknown> =>
  new Promise((onload, onerror) => {
    document.head.append(
      Object.assign(document.createElement('script'), {src, onload, onerror}),
    );
  });

const fetchBytes = async (url: string): Promise<Uint8Array> =>
  new Uint8Array(await (await fetch(url)).arrayBuffer());

export const loadBrowserSkia = async (): Promise<CardResources> => {
  await loadScript('/canvaskit.js');
  const [canvasKit, medium, bold, emoji] = await Promise.all([
    CanvasKitInit({locateFile: () => '/canvaskit.wasm'}),
    fetchBytes('/medium.ttf'),
    fetchBytes('/bold.ttf'),
    fetchBytes('/emoji.ttf'),
  ]);
  return createCanvasKitResources(canvasKit, {medium, bold, emoji});
};

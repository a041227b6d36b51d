import {lightFormat} from 'date-fns/lightFormat';
import {serializeBackup} from '../Domain/backup';
import type {CardImage} from '../Interfaces/CardRenderer';
import type {ServiceContext} from './serviceContext';

export interface ShareService {
  shareCard(image: CardImage): Promise<void>;
  exportData(): Promise<void>;
}

export const createShareService = ({
  store,
  files,
  share,
  clock,
  createId,
  enqueueWrite,
}: ServiceContext): ShareService => {
  // The name has no user text, so a hidden title cannot leak through it.
  const createFileName = (kind: string, extension: string): string => {
    const time = lightFormat(clock.getNow(), 'yyyy-MM-dd-HHmmss');
    return `shimepen-${kind}-${time}-${createId().slice(-4)}.${extension}`;
  };

  return {
    async shareCard({pngBase64}) {
      const path = await files.writeShareFile(
        createFileName('card', 'png'),
        pngBase64,
        'base64',
      );
      await share.shareFile({path, mimeType: 'image/png'});
    },

    async exportData() {
      // Reading through the queue includes the writes that are still pending.
      const state = await enqueueWrite(async () => store.getState());
      const json = serializeBackup({
        ...state,
        exportedAt: clock.getNow().toISOString(),
      });
      const path = await files.writeShareFile(
        createFileName('export', 'json'),
        json,
        'utf8',
      );
      await share.shareFile({path, mimeType: 'application/json'});
    },
  };
};

import type { Files } from '../Device';
import { download } from './download';

export const files: Files = {
  download,
  async share(saved) {
    for (const { name, uri } of saved) {
      Object.assign(document.createElement('a'), { href: uri, download: name }).click();
      URL.revokeObjectURL(uri);
    }
  },
};

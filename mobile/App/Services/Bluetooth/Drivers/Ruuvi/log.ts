import {
  decodeRuuviLogFrame,
  encodeRuuviLogRequest,
  ruuviUart,
} from '@sensor-companion/core/protocols';
import { MINUTE, SECOND, type Clock } from '@sensor-companion/core/time';
import { LinkError, type Connection } from '../../SensorLink';
import type { CatchUpOptions } from '../Driver';
import { measured } from '../Shared/device';
import type { LogDownloader } from '../Shared/logDownload';

const LOG_INTERVAL_SEC = 300;

/**
 * The tag dates its records from the time that we send, so each download shifts them by a second
 * or so. Hence a download resumes a minute past the cursor, and times are cut to the minute.
 */
export async function downloadRuuviLog(
  { connection, clock, log }: { connection: Connection; clock: Clock; log: LogDownloader },
  options: CatchUpOptions,
): Promise<void> {
  const until = clock.now();
  let from = options.after === null ? 0 : options.after + MINUTE;
  let requestedFrom = from;
  let firstAt: number | undefined;
  const isUpToDate = () => from > clock.now() - SECOND;

  function request() {
    requestedFrom = from;
    return connection.write(ruuviUart.toTag, encodeRuuviLogRequest(clock.now(), from));
  }

  if (isUpToDate()) {
    return;
  }
  await log.download(options, {
    request,
    onFrame(bytes, sink) {
      const frame = decodeRuuviLogFrame(bytes);
      if (frame?.frame === 'record') {
        const { at } = frame;
        firstAt ??= at;
        from = Math.max(from, at + MINUTE);
        sink.add({
          samples: measured('temperature', frame.temperature, at - (at % MINUTE)).map(sample => ({
            ...sample,
            intervalSec: LOG_INTERVAL_SEC,
          })),
          cursor: from - MINUTE,
          progress: Math.max(0, Math.min(1, (at - firstAt) / Math.max(1, until - firstAt))),
        });
      } else if (frame?.frame === 'end' || (frame && isUpToDate())) {
        sink.finish();
      } else if (frame && from > requestedFrom) {
        // The tag breaks off any download after five minutes.
        request().catch(sink.fail);
      } else if (frame) {
        sink.fail(new LinkError('failed'));
      }
    },
  });
}

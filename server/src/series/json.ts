import { toWireSeries, type Series } from '@sensor-companion/core/series';
import { DAY, isoWriter } from '@sensor-companion/core/time';

/** More than the names, times and numbers of a bucket can take. */
const BUCKET_BYTES = 320;
const ZERO = 48;

/** Appends to a buffer that is known to have room. */
class Writer {
  length = 0;
  private readonly toIso = isoWriter();
  private day = NaN;
  private date = '';

  constructor(readonly bytes: Buffer) {}

  ascii(text: string) {
    const { bytes, length } = this;
    for (let index = 0; index < text.length; index++) {
      bytes[length + index] = text.charCodeAt(index);
    }
    this.length += text.length;
    return this;
  }

  private digits(whole: number, width: number) {
    const { bytes, length } = this;
    for (let index = width - 1, rest = whole; index >= 0; index--) {
      const tens = Math.floor(rest / 10);
      bytes[length + index] = ZERO + rest - tens * 10;
      rest = tens;
    }
    this.length += width;
    return this;
  }

  /** No figure of a bucket has more than six decimals. */
  number(value: number) {
    const whole = Math.floor(Math.abs(value));
    const millionths = Math.round((Math.abs(value) - whole) * 1e6);
    let width = 1;
    for (let next = 10; next <= whole; next *= 10) {
      width += 1;
    }
    this.ascii(value < 0 ? '-' : '').digits(whole, width);
    if (millionths > 0) {
      this.ascii('.').digits(millionths, 6);
      while (this.bytes[this.length - 1] === ZERO) {
        this.length -= 1;
      }
    }
    return this;
  }

  time(at: number) {
    const day = Math.floor(at / DAY);
    if (day !== this.day) {
      this.day = day;
      this.date = this.toIso(at).slice(0, -'00:00:00.000Z'.length);
    }
    const ms = at - day * DAY;
    this.ascii(this.date).digits(Math.floor(ms / 3_600_000), 2);
    this.ascii(':').digits(Math.floor(ms / 60_000) % 60, 2);
    this.ascii(':').digits(Math.floor(ms / 1000) % 60, 2);
    return this.ascii('.').digits(ms % 1000, 3);
  }
}

/** `toWireSeries` as JSON. Through `JSON.stringify`, the buckets took a third of a request's time. */
export function seriesAsJson(series: Series): Buffer {
  const { buckets } = series;
  if (buckets.length === 0 || buckets.some(({ counts }) => counts)) {
    return Buffer.from(JSON.stringify(toWireSeries(series)));
  }
  const rest = JSON.stringify({ ...toWireSeries({ ...series, buckets: [] }), buckets: undefined });
  const out = new Writer(Buffer.allocUnsafe(buckets.length * BUCKET_BYTES + 3 * rest.length));
  out.length = out.bytes.write(rest.slice(0, -1));
  buckets.forEach((bucket, index) => {
    out.ascii(index === 0 ? ',"buckets":[{"at":"' : '},{"at":"').time(bucket.at);
    out.ascii('Z","min":').number(bucket.min);
    out.ascii(',"mean":').number(bucket.mean);
    out.ascii(',"max":').number(bucket.max);
    out.ascii(',"count":').number(bucket.count);
    out.ascii(',"seconds":').number(bucket.seconds);
    out.ascii(',"firstAt":"').time(bucket.firstAt);
    out.ascii('Z","lastAt":"').time(bucket.lastAt);
    out.ascii('Z","last":').number(bucket.last);
    out.ascii(',"intervalSec":').number(bucket.intervalSec);
  });
  return out.bytes.subarray(0, out.ascii('}]}').length);
}

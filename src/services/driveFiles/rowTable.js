import { CHANNEL_NAMES } from "../shapes/channels.js";
import { checkLogged } from "./limits.js";

const FIRST_LENGTH = 4096;

const longer = (numbers) => {
  const copy = new numbers.constructor(Math.ceil(numbers.length * 1.5));
  copy.set(numbers);
  return copy;
};

/**
 * A file's rows in the order that it has them. A million rows as objects take hundreds of megabytes, so here a value
 * takes ten bytes, and a row is an object only while it is read. It throws as soon as it holds too many hours.
 */
export const createRowTable = () => {
  let [times, ends] = [new Float64Array(FIRST_LENGTH), new Uint32Array(FIRST_LENGTH)];
  let [values, columnOf] = [new Float64Array(FIRST_LENGTH), new Uint16Array(FIRST_LENGTH)];
  let [rowCount, valueCount, second] = [0, 0, null];
  const seconds = new Set();
  const columns = [];

  const rowAt = (at) => {
    const row = { tS: times[at] };
    for (let i = at ? ends[at - 1] : 0, end = ends[at]; i < end; i++) {
      const { into, divisor } = columns[columnOf[i]];
      if (into) row[into] = values[i] / divisor;
    }
    return row;
  };

  return {
    /** Its values are read `into` a channel, or not at all, and over its `divisor`. Both can be settled later. */
    addColumn(into = null) {
      columns.push({ id: columns.length, into, divisor: 1 });
      return columns[columns.length - 1];
    },

    addRow(tS) {
      if (Math.round(tS) !== second) checkLogged(seconds.add((second = Math.round(tS))).size);
      if (rowCount === times.length) [times, ends] = [longer(times), longer(ends)];
      times[rowCount] = tS;
      ends[rowCount++] = valueCount;
    },

    /** To the last row. */
    addValue(column, value) {
      if (valueCount === values.length) [values, columnOf] = [longer(values), longer(columnOf)];
      columnOf[valueCount] = column.id;
      values[valueCount] = value;
      ends[rowCount - 1] = ++valueCount;
    },

    rowCount: () => rowCount,

    /** Each row's second. They may be changed in place. */
    times: () => times.subarray(0, rowCount),

    /** For each row, a bit for each channel that it has a value of. */
    channelBits() {
      const bitOf = columns.map(({ into }) => (into ? 1 << CHANNEL_NAMES.indexOf(into) : 0));
      const bits = new Int32Array(rowCount);
      for (let at = 0, i = 0; at < rowCount; at++) for (; i < ends[at]; i++) bits[at] |= bitOf[columnOf[i]];
      return bits;
    },

    rowAt,

    /** The rows from `from` up to `to` in order of time, to be gone through as often as needed. */
    inOrder: (from = 0, to = rowCount) => ({
      *[Symbol.iterator]() {
        const order = [];
        let isRising = true;
        for (let at = from; at < to; at++) {
          order.push(at);
          if (at > from && times[at] < times[at - 1]) isRising = false;
        }
        if (!isRising) order.sort((a, b) => times[a] - times[b] || a - b);
        for (let i = 0; i < order.length; i++) yield rowAt(order[i]);
      },
    }),
  };
};

// Deliberate faults, put into each runtime of a rig, that the torture run has to notice.
export const BREAKAGES = {
  "a killed trip is never resumed": ({ storage }) => {
    storage.recording.load = async () => null;
  },
  "no engine reading is stored": ({ storage: { recording } }) => {
    const { commit } = recording;
    recording.commit = (write) =>
      commit({ ...write, samples: write.samples.filter(({ rpm }) => rpm == null) });
  },
  "there are no transactions": (life) => {
    life.skips = (sql) => /^(BEGIN|COMMIT|ROLLBACK)\b/.test(sql);
  },
};

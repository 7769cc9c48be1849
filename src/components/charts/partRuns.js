/** The unbroken stretches of one part, as `{ part, from, to }` with `to` one past the last index. */
export const partRuns = (parts) => {
  const runs = [];
  parts.forEach((part, index) => {
    if (index > 0 && part === parts[index - 1]) runs[runs.length - 1].to++;
    else runs.push({ part, from: index, to: index + 1 });
  });
  return runs;
};

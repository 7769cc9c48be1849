import { spreadApart } from "./spreadApart.js";

test.each([
  ["are far apart stay", [80, 10, 40], [80, 10, 40]],
  ["are close part in their order", [42, 40, 90], [50, 40, 90]],
  ["lie at the ends stay inside", [-3, 100, 99], [0, 100, 90]],
])("places that %s", (_, places, spread) => expect(spreadApart(places, 10, [0, 100])).toEqual(spread));

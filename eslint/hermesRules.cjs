const NOT_ON_HERMES = "The phone's JavaScript engine lacks this.";
const ITERATORS = [
  "CallExpression[callee.property.name=/^(keys|values|entries)$/][arguments.length=0]",
  "CallExpression[callee.property.name='matchAll']",
];
const ITERATOR_HELPER = "/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/";
const LACKING = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Iterator" },
  { object: "Uint8Array", property: "fromBase64" },
  { object: "Uint8Array", property: "fromHex" },
];

/** What works in Node and in a browser, and would fail only on a phone. */
module.exports = {
  properties: LACKING.map((each) => ({ ...each, message: NOT_ON_HERMES })),
  syntax: [
    ...ITERATORS.map((iterator) => ({
      selector: `MemberExpression[property.name=${ITERATOR_HELPER}] > ${iterator}.object`,
      message: `${NOT_ON_HERMES} Spread the iterator into an array first.`,
    })),
    {
      selector: "ImportDeclaration[source.value='d3-array'] > [imported.name=/^(median|quantile)$/]",
      message: "Hermes can make this return undefined. Use utils/median.js.",
    },
  ],
};

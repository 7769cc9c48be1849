jest.mock("react-native-maps", () => {
  const { createElement } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  const viewNamed = (testID) =>
    function MapPart(props) {
      return createElement(View, { testID, ...props });
    };
  return {
    __esModule: true,
    default: viewNamed("map"),
    Marker: viewNamed("map-marker"),
    Polyline: viewNamed("map-line"),
  };
});

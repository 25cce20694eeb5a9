jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("./fakes/bottomSheet"));

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Jest has no layout engine. FlashList's own jestSetup mocks these too, but breaks its export.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// The drawer's dependency probes for InteractionManager at import, which triggers its deprecation.
jest.mock("react-native/Libraries/Utilities/warnOnce", () => {
  const { default: warnOnce } = jest.requireActual("react-native/Libraries/Utilities/warnOnce");
  return {
    __esModule: true,
    default: (key, message) => message.startsWith("InteractionManager") || warnOnce(key, message),
  };
});

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// Android's native switch under the name of iOS's, the only one that the testing library knows.
jest.mock('react-native/Libraries/Components/Switch/AndroidSwitchNativeComponent', () => ({
  __esModule: true,
  default: ({ on, ...props }: { on: boolean }) =>
    require('react').createElement('RCTSwitch', { ...props, value: on }),
  Commands: { setNativeValue: () => undefined },
}));

export {};

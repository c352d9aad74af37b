import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 30_000 });

// Real replies arrive when they will, so updates cannot all happen inside act().
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// react-native-modal reads this, and React Native's getter warns that it is deprecated.
Object.defineProperty(require('react-native'), 'InteractionManager', {
  value: { createInteractionHandle: () => 1, clearInteractionHandle() {} },
});

import 'react-native-gesture-handler/jestSetup'

// These libraries lay out with native measurements, which do not exist under Jest.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)
require('@shopify/flash-list/jestSetup')

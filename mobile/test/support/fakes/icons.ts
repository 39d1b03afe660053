// Icons draw from a font that only a phone can load.
jest.mock('@expo/vector-icons/Ionicons', () => require('react-native').View);

// Reanimated would add a third to the web app's first load, so in a browser things appear at once.
export { View as Appear } from 'react-native';

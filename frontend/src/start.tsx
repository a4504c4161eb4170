import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ServicesContext, type Services } from './api/services';

const routes = require.context('../app', true, /\.tsx$/);

export function start(services: Services) {
  registerRootComponent(function Pabal() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}

import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { PreviewRoot } from './src/PreviewRoot';
import { acquireTabLock } from './src/tabLock';

void acquireTabLock().then(() => registerRootComponent(PreviewRoot));

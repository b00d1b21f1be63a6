import './app/prepare';
import { registerRootComponent } from 'expo';
import { App } from './app/App';

registerRootComponent(App);

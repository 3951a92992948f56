import { registerRootComponent } from 'expo';
import './app/headStart';
import { Root } from './app/Root';

registerRootComponent(Root);

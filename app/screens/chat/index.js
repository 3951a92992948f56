import { ChatRoom } from './ChatRoom';

export default [{ name: 'ChatRoom', path: 'chat/:roomId', component: ChatRoom, tab: 'Chat' }];

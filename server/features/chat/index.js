import {
  attachmentMessageInput,
  cancelInput,
  historyQuery,
  messageInput,
  readQuery,
  watchInput,
} from '../../../domain/chat.js';
import { pageQuery } from '../../../domain/fields.js';
import { UNKNOWN_TYPE } from '../../../domain/storage.js';
import { receiveUpload } from '../../platform/storage/index.js';
import { downloadAttachment, sendAttachment } from './attachments.js';
import { cancelMessage, deleteMessage } from './deletion.js';
import { listMessages } from './history.js';
import { gatherReadCounts, markRoomRead, watchRoom } from './readMarks.js';
import { listRooms } from './rooms.js';
import { sendMessage } from './send.js';

export default {
  routes: [
    {
      method: 'get',
      path: '/rooms',
      access: 'member',
      summary: "List the community's room and those of the caller's groups",
      query: pageQuery,
      handle: listRooms,
    },
    {
      method: 'get',
      path: '/rooms/:roomId/messages',
      access: 'member',
      summary:
        "List a room's messages, newest first; the first page marks the room as read, unless peek is set",
      query: historyQuery,
      handle: listMessages,
    },
    {
      method: 'post',
      path: '/rooms/:roomId/read',
      access: 'member',
      summary: "Mark a room's messages as read by the caller, as far as position if that is given",
      query: readQuery,
      handle: markRoomRead,
    },
    {
      method: 'post',
      path: '/rooms/:roomId/messages',
      access: 'member',
      summary: 'Send a message with an attachment; a repeated clientId gives the first one back',
      readBody: receiveUpload('file'),
      upload: 'file',
      body: attachmentMessageInput,
      status: 201,
      handle: sendAttachment,
    },
    {
      method: 'delete',
      path: '/rooms/:roomId/messages/:messageId',
      access: 'member',
      summary: "Delete a message's text and attachment, as its sender or an administrator in the room",
      handle: deleteMessage,
    },
    {
      method: 'get',
      path: '/rooms/:roomId/messages/:messageId/attachment',
      access: 'member',
      summary: "Download a message's attachment",
      produces: UNKNOWN_TYPE,
      handle: downloadAttachment,
    },
  ],
  socketEvents: [
    { name: 'message:send', payload: messageInput, handle: sendMessage },
    { name: 'message:cancel', payload: cancelInput, handle: cancelMessage },
    { name: 'room:watch', payload: watchInput, handle: watchRoom },
  ],
  signals: { roomRead: gatherReadCounts },
};

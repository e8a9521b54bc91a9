import type { SocketListeners } from '@/types/adapters/system';
import type { Unsubscribe } from '@/types/store';

export function openWebSocket(url: string, protocols: string[], listeners: SocketListeners): Unsubscribe {
  const socket = new WebSocket(url, protocols);
  socket.onmessage = (event) => listeners.onMessage(String(event.data));
  socket.onclose = () => listeners.onClose();
  return () => {
    socket.onclose = null;
    socket.close();
  };
}

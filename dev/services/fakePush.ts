import type { PushService } from '@/services/types/members';
import { createEmitter } from '@/utils/emitter';
import type { LiveMessage } from '@/utils/liveMessages';

export interface FakePush extends PushService {
  emit: (message: LiveMessage) => void;
  emitReconnect: () => void;
}

/** Emits test messages, in addition to those of `source`. */
export function createFakePush(source?: PushService): FakePush {
  const messages = createEmitter<LiveMessage>();
  const reconnects = createEmitter();
  source?.onMessage(messages.emit);
  source?.onReconnect(reconnects.emit);
  return {
    register: () => source?.register() ?? (() => undefined),
    onMessage: messages.subscribe,
    onReconnect: reconnects.subscribe,
    emit: messages.emit,
    emitReconnect: reconnects.emit,
  };
}

import { useRef, useState, type PointerEvent, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { useStore, type StoreApi } from 'zustand';

import type { BubbleContent } from '@/types/adapters/captions';

import { CAPTION_SAMPLE } from './captionAudio';

import './captionOverlay.css';

const INITIAL_TOP_FRACTION = 0.45;
const DRAG_THRESHOLD = 4;

export interface VideoAppState {
  isOpen: boolean;
  bubble: BubbleContent | null;
}

interface VideoAppProps {
  store: StoreApi<VideoAppState>;
  apiUrl: string;
  onReturn(): void;
  onCloseBubble(): void;
}

export function mountVideoApp(props: VideoAppProps): void {
  createRoot(document.body.appendChild(document.createElement('div'))).render(<VideoApp {...props} />);
}

/** Stands for another app that plays a video, with the caption bubble over it. */
function VideoApp({ store, apiUrl, onReturn, onCloseBubble }: VideoAppProps): ReactElement | null {
  const { isOpen, bubble } = useStore(store);
  if (!isOpen) return null;
  const samplePath = `${apiUrl}/samples/${CAPTION_SAMPLE.name}`;
  return (
    <section className="video-app" aria-label="Another app">
      <button onClick={onReturn}>‹ Back to Dogear</button>
      <h1>{CAPTION_SAMPLE.title}</h1>
      <p>This page stands for another app on the phone. Drag the bubble to move it.</p>
      <video src={`${samplePath}.mp4`} poster={`${samplePath}.jpg`} autoPlay loop playsInline />
      {bubble && (
        <Bubble content={bubble} onTap={bubble.opensAppOnTap ? onReturn : undefined} onClose={onCloseBubble} />
      )}
    </section>
  );
}

function Bubble({
  content,
  onTap,
  onClose,
}: {
  content: BubbleContent;
  onTap?(): void;
  onClose(): void;
}): ReactElement {
  const [top, setTop] = useState(() => document.body.clientHeight * INITIAL_TOP_FRACTION);
  const dragStart = useRef({ pointerY: 0, top: 0 });
  const bubbleRef = useRef<HTMLElement>(null);

  function startDrag(event: PointerEvent<HTMLElement>): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    dragStart.current = { pointerY: event.clientY, top };
  }

  function moveBubble(event: PointerEvent<HTMLElement>): void {
    if (!bubbleRef.current || !event.currentTarget.hasPointerCapture(event.pointerId)) return;
    const maxTop = document.body.clientHeight - bubbleRef.current.offsetHeight;
    setTop(Math.max(0, Math.min(maxTop, dragStart.current.top + event.clientY - dragStart.current.pointerY)));
  }

  function endDrag(event: PointerEvent<HTMLElement>): void {
    if (Math.abs(event.clientY - dragStart.current.pointerY) < DRAG_THRESHOLD) onTap?.();
  }

  return (
    <aside ref={bubbleRef} className="caption-bubble" aria-label="Caption bubble" style={{ top }}>
      <div onPointerDown={startDrag} onPointerMove={moveBubble} onPointerUp={endDrag}>
        {(['original', 'text', 'notice'] as const).map(
          (part) =>
            content[part] !== null && (
              <p key={part} className={part} dir="auto">
                {content[part]}
              </p>
            ),
        )}
      </div>
      <button aria-label={content.closeLabel} onClick={onClose}>
        ×
      </button>
    </aside>
  );
}

import { useEffect, useRef, type ReactNode } from 'react';

// Pasted text brings its own colours, mostly black, which the server drops.
const PASTED_TEXT_RULE = '.pabal-editor span[style] { all: unset !important }';

/** Names the editable element, since the editor passes no accessibility props to it. */
export function EditorFrame({ label, children }: { label: string; children: ReactNode }) {
  const frame = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const editable = frame.current?.querySelector('[contenteditable]');
    if (editable) Object.assign(editable, { role: 'textbox', ariaMultiLine: 'true', ariaLabel: label });
  });

  return (
    <div ref={frame} className="pabal-editor">
      <style>{PASTED_TEXT_RULE}</style>
      {children}
    </div>
  );
}

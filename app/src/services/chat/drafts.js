// What has been typed or attached and not yet sent, under each thread's address.

export const BLANK_DRAFT = {text: ''};

export function createDrafts({shelf, onChange}) {
  const drafts = new Map();
  let isStopped = false;

  const draftAt = address => drafts.get(address) ?? BLANK_DRAFT;

  function show(address, draft) {
    if (!isStopped) {
      drafts.set(address, draft);
      onChange(address, draft);
    }
  }

  function keep(address) {
    const draft = draftAt(address);
    if (!isStopped) {
      // On a full device the draft still stays on screen.
      (draft.text || draft.attachment
        ? shelf.write(address, draft)
        : shelf.remove(address)
      ).catch(() => {});
    }
  }

  return {
    async restore() {
      (await shelf.entries())
        .filter(([address]) => !drafts.has(address))
        .forEach(([address, draft]) => show(address, draft));
    },

    change(address, changes) {
      show(address, {...draftAt(address), ...changes});
      keep(address);
    },

    /**
     * Empties the composer at once, so that a second press sends nothing. The stored draft
     * goes only after `send(draft)` has made it safe, and a failure puts it back.
     */
    async spend(address, send) {
      const draft = draftAt(address);
      show(address, BLANK_DRAFT);
      try {
        await send(draft);
      } catch (failure) {
        const since = draftAt(address);
        const text = [draft.text, since.text].filter(Boolean).join('\n');
        show(address, {...draft, ...since, text});
        throw failure;
      } finally {
        keep(address);
      }
    },

    stop() {
      isStopped = true;
    },
  };
}

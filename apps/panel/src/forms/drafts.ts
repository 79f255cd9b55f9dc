/** The unsaved fields of each form, by draft key. They outlive Back and an expired session. */
export const drafts = new Map<string, object>();

window.addEventListener('beforeunload', (event) => {
  if ([...drafts.values()].some((draft) => Object.keys(draft).length > 0)) {
    event.preventDefault();
  }
});

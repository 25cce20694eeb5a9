const LABEL_DURATION_MS = 4000;

/** Briefly shows `text` over the top edge of the page, where a phone has its status bar. */
export function showSimulationLabel(text: string): void {
  const label = document.createElement("div");
  label.className = "simulation-label";
  label.textContent = text;
  label.style.cssText =
    "position: fixed; inset: 0 0 auto; background: #FFD43B; color: #16161A;" +
    "font: 600 11px/15px system-ui; text-align: center; pointer-events: none";
  document.body.append(label);
  setTimeout(() => label.remove(), LABEL_DURATION_MS);
}

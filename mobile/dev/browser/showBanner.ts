import './showBanner.css';

const VISIBLE_DURATION_MS = 5_000;

/** Shows a banner like the one that a phone shows for a notification. It replaces the previous banner. */
export function showBanner(
  title: string,
  body: string,
  onPress?: () => void,
): void {
  const banner = document.createElement('button');
  banner.className = 'system-banner';
  banner.appendChild(document.createElement('strong')).textContent = title;
  banner.appendChild(document.createElement('span')).textContent = body;
  banner.addEventListener('click', () => {
    banner.remove();
    onPress?.();
  });

  document.querySelector('.system-banner')?.remove();
  document.body.append(banner);
  setTimeout(() => banner.remove(), VISIBLE_DURATION_MS);
}

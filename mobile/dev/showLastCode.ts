const POLL_INTERVAL_MS = 1_000;

async function showLastCode(output: HTMLOutputElement): Promise<void> {
  const response = await fetch('/dev/sms');
  output.value = response.ok
    ? ((await response.json()).code ?? '')
    : 'No server';
}

document.querySelectorAll('output').forEach(output => {
  setInterval(() => showLastCode(output), POLL_INTERVAL_MS);
});

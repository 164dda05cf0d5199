import { BANK_FAULTS, type BankFault } from './bankFaults';

export function renderSetupPage(setupToken: string, currentFault: BankFault | undefined): string {
    const faultOptions = Object.keys(BANK_FAULTS).map(
        (fault) => `<option ${fault === currentFault ? 'selected' : ''}>${fault}</option>`,
    );
    return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Development bank</title>
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <link rel="icon" href="data:,">
        <style>
            :root { color-scheme: light dark; font: 17px/1.4 system-ui }
            body { max-width: 420px; margin: 32px auto; padding: 0 20px }
            h1 { margin: 0; font-size: 24px }
            textarea, button { box-sizing: border-box; width: 100%; margin-top: 8px; padding: 14px; border-radius: 12px }
            textarea { border: 1px solid #8886; font: 14px/1.4 ui-monospace, monospace; resize: none }
            button { border: 0; background: #0b5c6b; color: white; font: 600 17px system-ui }
            details { margin-top: 32px; font-size: 15px }
            summary, select { padding: 12px 0; font: inherit }
        </style>
        <main>
            <h1>Tidewater Bank</h1>
            <p>A made-up bank for development. This token gives read-only access to three accounts, and works once.</p>
            <label>Setup token <textarea id="token" rows="4" readonly>${setupToken}</textarea></label>
            <button onclick="navigator.clipboard.writeText(token.value).then(() => this.textContent = 'Copied. Paste it into Cuelamp.')">Copy token</button>
            <details>
                <summary>Simulate a failure</summary>
                <label>Answer imports with
                    <select onchange="fetch('fault', { method: 'PUT', body: this.value })">
                        <option value="none">no fault</option>${faultOptions.join('')}
                    </select>
                </label>
            </details>
        </main>`;
}

import escapeHtml from 'escape-html';
import type { ReceivedMail } from './mailInbox';

function renderMessage({ subject, recipients, html, attachments }: ReceivedMail, index: number): string {
    const links = attachments.map(
        ({ filename, contentType, content }) =>
            `<p><a download="${escapeHtml(filename)}" href="data:${escapeHtml(contentType)};base64,${content.toString('base64')}">${escapeHtml(filename)}</a></p>`,
    );
    return `<details ${index === 0 ? 'open' : ''}>
        <summary><b>${escapeHtml(subject)}</b> to ${escapeHtml(recipients.join(', '))}</summary>
        <iframe title="Message" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="${escapeHtml(`${html}<base target="_blank">`)}"></iframe>
        ${links.join('')}
    </details>`;
}

export function renderInboxPage(messages: ReceivedMail[]): string {
    return `<!doctype html><meta charset="utf-8"><title>Development inbox</title>
        <style>
            body { max-width: 720px; margin: 32px auto; padding: 0 16px; font-family: system-ui }
            summary { padding: 12px 0; cursor: pointer }
            iframe { width: 100%; height: 460px; border: 0; border-radius: 14px }
        </style>
        <h1>Development inbox</h1>
        ${messages.toReversed().map(renderMessage).join('') || '<p>No mail yet. Reload after sending an invitation or an invoice.</p>'}`;
}

import escapeHtml from 'escape-html';

/** Plain text throughout: `renderMail` escapes every value. */
interface MailContent {
    /** Replaces the wordmark, for mail that a studio sends to its clients. */
    senderName?: string;
    heading: string;
    paragraphs: string[];
    action?: { label: string; url: string };
    footnote?: string;
}

const FONT_STACK = "'IBM Plex Sans',-apple-system,'Segoe UI',Helvetica,Arial,sans-serif";
const WORDMARK_HTML = '<span style="color:#F0392B">&#9679;</span> Cuelamp';

function renderParagraph(text: string, style: string): string {
    return `<p style="margin:16px 0 0;white-space:pre-line;overflow-wrap:anywhere;${style}">${escapeHtml(text)}</p>`;
}

function renderButton({ label, url }: { label: string; url: string }): string {
    const style =
        'display:inline-block;padding:15px 28px;border-radius:26px;background:#111114;color:#FFFFFF;font-size:17px;font-weight:600;text-decoration:none';
    return `<p style="margin:24px 0 8px"><a href="${escapeHtml(url)}" style="${style}">${escapeHtml(label)}</a></p>`;
}

export function renderMail({ senderName, heading, paragraphs, action, footnote }: MailContent): {
    text: string;
    html: string;
} {
    const text = [heading, ...paragraphs, action && `${action.label}: ${action.url}`, footnote]
        .filter(Boolean)
        .join('\n\n');
    const html = `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"></head>
<body style="margin:0;padding:32px 16px;background:#F2F2F7;color:#111114;font-family:${FONT_STACK}">
<div style="max-width:520px;margin:0 auto">
<p style="margin:0 0 16px 4px;font-size:20px;font-weight:700">${senderName ? escapeHtml(senderName) : WORDMARK_HTML}</p>
<div style="padding:28px;border-radius:14px;background:#FFFFFF">
<h1 style="margin:0;font-size:24px;line-height:30px">${escapeHtml(heading)}</h1>
${paragraphs.map((paragraph) => renderParagraph(paragraph, 'font-size:17px;line-height:24px')).join('\n')}
${action ? renderButton(action) : ''}
${footnote ? renderParagraph(footnote, 'font-size:14px;line-height:20px;color:#66666C') : ''}
</div>
</div>
</body>
</html>`;
    return { text, html };
}

{% load i18n %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ subject }}</title>
    {# Mail clients that drop this element keep the light inline styles. #}
    <style>
      @media (prefers-color-scheme: dark) {
        body { background: #12141f !important; color: #f5f6fa !important; }
        a { background: #7fabff !important; color: #0b1530 !important; }
        .brand { color: #7fabff !important; }
        .card { background: #1c1f2e !important; border-color: #2e3347 !important; }
        .muted { color: #a3aabb !important; }
      }
    </style>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f7f8fa; color: #14171f; font: 16px/1.5 Poppins, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px">
      <tr>
        <td class="brand" style="padding: 0 4px 16px; color: #1559e0; font-size: 22px; font-weight: 700">◎ Ringsum</td>
      </tr>
      <tr>
        <td class="card" style="padding: 28px 24px; background: #ffffff; border: 1px solid #e3e6ec; border-radius: 16px">
          <h1 style="margin: 0 0 8px; font-size: 22px; line-height: 1.3">{{ subject }}</h1>
          <p style="margin: 0 0 24px">{{ introduction }}</p>
          <a href="{{ url }}" style="display: block; padding: 14px 12px; border-radius: 28px; background: #1559e0; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{{ action }}</a>
          <p class="muted" style="margin: 24px 0 0; color: #5d6575; font-size: 14px">
            {% blocktranslate %}The link works once and is valid for {{ minutes }} minutes.{% endblocktranslate %}
            {% translate "If you didn’t ask for it, you can ignore this mail." %}
          </p>
        </td>
      </tr>
      <tr>
        <td class="muted" style="padding: 16px 4px 0; color: #5d6575; font-size: 12px; word-break: break-all">{{ url }}</td>
      </tr>
    </table>
  </body>
</html>

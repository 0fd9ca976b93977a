from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

PRIVACY_EN = """\
You can use Ringsum without an account. There are no ads and no tracking. The operator named in the imprint is responsible for your data.

## What stays on your phone

Your favourites, settings, recent searches and your location. “Near me” works out distances on your phone and never sends your position to us.

## When you browse

Our server receives your IP address and the content that you ask for, so that it can answer you and prevent abuse (Art. 6(1)(f) GDPR). The map is loaded from Mapbox, which receives your IP address and sees which map areas you look at.

## With an account

We store your e-mail address, your password as a hash, your display name, your home city, and your posts and photos, in order to provide your account (Art. 6(1)(b) GDPR). Your display name and your posts are public; your e-mail address is not. We remove location data and other metadata from photos.

## Reports

When you report an entry, we store the reason with your account or, for guests, with a random identifier of your installation. An error report is sent only when you tap “Send report”.

## Your rights

In your profile you can correct and export your data, and delete your account with all posts and photos. You also have the right to access, restriction and objection, and you can complain to a data protection authority, in Bavaria the Bayerisches Landesamt für Datenschutzaufsicht."""

PRIVACY_DE = """\
Du kannst Ringsum ohne Konto nutzen. Es gibt keine Werbung und kein Tracking. Verantwortlich für deine Daten ist der im Impressum genannte Betreiber.

## Was auf deinem Handy bleibt

Deine Favoriten, Einstellungen, letzten Suchen und dein Standort. „In der Nähe“ berechnet Entfernungen auf deinem Handy und sendet deine Position nie an uns.

## Beim Stöbern

Unser Server erhält deine IP-Adresse und die angefragten Inhalte, um dir zu antworten und Missbrauch zu verhindern (Art. 6 Abs. 1 lit. f DSGVO). Die Karte wird von Mapbox geladen. Mapbox erhält dabei deine IP-Adresse und sieht, welche Kartenausschnitte du ansiehst.

## Mit Konto

Wir speichern deine E-Mail-Adresse, dein Passwort als Hash, deinen Anzeigenamen, deine Heimatstadt sowie deine Beiträge und Fotos, um dein Konto bereitzustellen (Art. 6 Abs. 1 lit. b DSGVO). Anzeigename und Beiträge sind öffentlich, deine E-Mail-Adresse nicht. Aus Fotos entfernen wir Standortangaben und andere Metadaten.

## Meldungen

Wenn du einen Eintrag meldest, speichern wir den Grund zusammen mit deinem Konto oder, bei Gästen, mit einer zufälligen Kennung deiner Installation. Ein Fehlerbericht wird nur gesendet, wenn du auf „Bericht senden“ tippst.

## Deine Rechte

In deinem Profil kannst du deine Daten berichtigen und exportieren und dein Konto mit allen Beiträgen und Fotos löschen. Du hast außerdem das Recht auf Auskunft, Einschränkung und Widerspruch und kannst dich bei einer Datenschutzbehörde beschweren, in Bayern beim Bayerischen Landesamt für Datenschutzaufsicht."""

TERMS_EN = """\
Ringsum is a free guide to events, news and housing in Bavaria. These terms apply between you and the operator named in the imprint.

## Events, news and housing

Entries come from organisers, publishers and providers, and can change at short notice. Check times, prices and rents with them. We are not a party to ticket purchases or rental contracts.

## Your account

You must be at least 16 years old. Keep your password to yourself. You can delete your account in your profile at any time.

## Your posts

Post only text and photos that you have the rights to, and ask people before you show them. You keep your rights, and allow us to show your posts in Ringsum until you delete them.

We do not tolerate unlawful content, hate, threats, harassment, sexual content, spam or other people’s private data.

## Moderation

Anyone can report an entry. A post that three people report is hidden until an editor has reviewed it. We remove content that breaks these terms and can suspend its author. To object to a decision, use the contact in the imprint."""

TERMS_DE = """\
Ringsum ist ein kostenloser Wegweiser zu Veranstaltungen, Nachrichten und Wohnungen in Bayern. Diese Regeln gelten zwischen dir und dem im Impressum genannten Betreiber.

## Veranstaltungen, Nachrichten und Wohnungen

Die Einträge stammen von Veranstaltern, Verlagen und Anbietern und können sich kurzfristig ändern. Prüfe Zeiten, Preise und Mieten dort nach. An Ticketkäufen und Mietverträgen sind wir nicht beteiligt.

## Dein Konto

Du musst mindestens 16 Jahre alt sein. Behalte dein Passwort für dich. Du kannst dein Konto jederzeit in deinem Profil löschen.

## Deine Beiträge

Veröffentliche nur Texte und Fotos, an denen du die Rechte hast, und frag andere, bevor du sie zeigst. Du behältst deine Rechte und erlaubst uns, deine Beiträge in Ringsum zu zeigen, bis du sie löschst.

Rechtswidrige Inhalte, Hass, Drohungen, Belästigung, sexuelle Inhalte, Spam und private Daten anderer dulden wir nicht.

## Moderation

Alle können Einträge melden. Ein Beitrag, den drei Personen melden, bleibt verborgen, bis die Redaktion ihn geprüft hat. Wir entfernen Inhalte, die gegen diese Regeln verstoßen, und können das Konto dahinter sperren. Widerspruch gegen eine Entscheidung kannst du über den Kontakt im Impressum einlegen."""

# The imprint names the operator, so it has no starting text.
PAGES = [
    ("privacy", "de", "Datenschutzerklärung", PRIVACY_DE),
    ("privacy", "en", "Privacy policy", PRIVACY_EN),
    ("terms", "de", "Nutzungsregeln", TERMS_DE),
    ("terms", "en", "Terms of use", TERMS_EN),
]


def add_legal_pages(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    page_model = apps.get_model("core", "LegalPage")
    page_model.objects.bulk_create(
        page_model(slug=slug, language=language, title=title, body=body)
        for slug, language, title, body in PAGES
    )


class Migration(migrations.Migration):
    dependencies = [("core", "0002_add_cities")]

    operations = [migrations.RunPython(add_legal_pages, migrations.RunPython.noop)]

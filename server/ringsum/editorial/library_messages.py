"""Messages from outside this app that its catalogue translates.

django-unfold ships no German, and Django's German says "Sie". The English catalogue rewords a few.
Listing the messages here keeps `makemessages` from dropping them.
"""

from django.utils.translation import gettext_noop, ngettext_lazy

gettext_noop("Editorial desk")
gettext_noop("Select record")
gettext_noop("Select action")
gettext_noop("Select action to run")
gettext_noop("Select value")
gettext_noop("Select all rows")
gettext_noop("Add new item")
gettext_noop("Run")
gettext_noop("Welcome back to")
gettext_noop("Type to search")
gettext_noop("You have been successfully logged out from the administration")
gettext_noop("Thanks for spending some quality time with the web site today.")
gettext_noop("Your password was changed.")
gettext_noop("No data")
gettext_noop("More actions")
gettext_noop("True")
gettext_noop("False")
gettext_noop("Apply Filters")
gettext_noop("Filters")
gettext_noop("Cancel")
gettext_noop("This item will be deleted.")
gettext_noop("Click to cancel")
gettext_noop("Reset filters")
gettext_noop("Go back")
gettext_noop("Previous")
gettext_noop("Next")
gettext_noop("Search apps and models...")
gettext_noop("No results matching your query")
gettext_noop("Light")
gettext_noop("Dark")
gettext_noop("System")
gettext_noop("Change selected %(model)s")
gettext_noop("View selected %(model)s")
gettext_noop("Delete selected %(model)s")
gettext_noop("Choose file to upload")
gettext_noop("Toggle password visibility")
gettext_noop("Date")
gettext_noop("Time")
gettext_noop("Save")
gettext_noop("Save and continue editing")
gettext_noop("Save and add another")
gettext_noop("History")
gettext_noop("View on site")
gettext_noop(" By %(filter_title)s ")
gettext_noop("After you've created a user, you’ll be able to edit more user options.")
gettext_noop(
    "You are authenticated as %(username)s, but are not authorized to access this page. Would"
    " you like to login to a different account?"
)
gettext_noop("The {name} “{obj}” was added successfully.")
gettext_noop("The {name} “{obj}” was changed successfully.")
gettext_noop("The {name} “{obj}” was added successfully. You may add another {name} below.")
gettext_noop("The {name} “{obj}” was changed successfully. You may add another {name} below.")
gettext_noop("The {name} “{obj}” was changed successfully. You may edit it again below.")
gettext_noop("You may edit it again below.")
gettext_noop("This field is required.")
gettext_noop("Enter a valid email address.")
gettext_noop("Enter a new password for the user <strong>%(username)s</strong>.")
gettext_noop(
    "Please enter the correct %(username)s and password for a staff account. Note that both "
    "fields may be case-sensitive."
)
gettext_noop(
    "Please enter your old password, for security’s sake, and then enter your new password twice "
    "so we can verify you typed it in correctly."
)
ngettext_lazy("Please correct the error below.", "Please correct the errors below.")

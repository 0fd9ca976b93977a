{% load i18n %}
<p>{% translate "This deletes your profile, your posts and your photos at once." %}</p>
<p class="muted">{% translate "Reports that you sent are kept without your name. Your saved list stays on your phone." %}</p>

{{ adminform.form.baseline }}

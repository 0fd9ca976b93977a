// Refuses an oversized file before the browser spends minutes uploading it.
for (const input of document.querySelectorAll('input[data-max-bytes]')) {
  input.addEventListener('change', () => {
    const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
    input.setCustomValidity(isTooLarge ? input.form.dataset.sizeMessage : '');
    input.reportValidity();
  });
}

for (const form of document.querySelectorAll('form[data-confirm]')) {
  form.addEventListener('submit', (event) => {
    if (!window.confirm(form.dataset.confirm)) event.preventDefault();
  });
}

// Submitting one article reloads the page, which would lose the teasers typed for the others.
for (const textarea of document.querySelectorAll('form[data-keeps-drafts] textarea')) {
  textarea.value ||= sessionStorage.getItem(textarea.id) ?? '';
  textarea.addEventListener('input', () => sessionStorage.setItem(textarea.id, textarea.value));
}

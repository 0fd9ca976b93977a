<input type="hidden" name="{{ spec.parameter_name }}" value="{{ spec.value }}">

{% extends "layout.html" %}
{% block title %}Simulated Meta login{% endblock %}
{% block content %}
<form method="post">
  <fieldset>
    <legend>Share {{ platform }} accounts with Foyer</legend>
    {% for account in accounts %}
    <label><input type="checkbox" name="account_ids" value="{{ account.id }}" /> {{ account.name }} ({{ account.id }})</label>
    {% endfor %}
    <label>Or create an account named <input name="new_account_name" maxlength="80" /></label>
  </fieldset>
  <button>Continue</button>
  <button name="is_cancelled" value="true">Cancel</button>
</form>
{% endblock %}

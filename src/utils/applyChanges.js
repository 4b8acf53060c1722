/** Writes `changes` into a react-hook-form `form` as edits of the user. */
export function applyChanges(form, changes) {
  for (const [name, value] of Object.entries(changes)) {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  }
}

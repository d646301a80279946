import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { type ReactElement, useContext, useEffect } from 'react'
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  type PathValue,
  useForm,
} from 'react-hook-form'
import type { z } from 'zod'
import { Button } from './button'
import { confirm } from './dialogs'
import type { Bound } from './field'
import { ScreenFields } from './marked-fields'
import { Notice } from './notice'

/** Why a form was not taken, and which field it concerns if any does. */
export interface Fault {
  message: string
  field?: string
}

export interface Form<Values extends FieldValues> {
  values: Values
  bind<Name extends Path<Values>>(name: Name): Bound<PathValue<Values, Name>>
  submit(): Promise<void>
  fault: string | undefined
  hasUnsaved: boolean
  submitCount: number
}

export function useZodForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  initial: NoInfer<Values>,
  // biome-ignore lint/suspicious/noConfusingVoidType: a form that is taken has nothing to answer
  onSubmit: (values: Output, changes: Partial<Output>) => Promise<Fault | void>,
): Form<Values> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Values>,
  })
  const {
    errors,
    defaultValues,
    isDirty,
    isSubmitted,
    isSubmitting,
    isSubmitSuccessful,
    submitCount,
  } = form.formState
  const values = form.watch()

  async function send(output: Output): Promise<void> {
    // An edit sends only what was changed, so it cannot undo what someone else did meanwhile.
    const changes = Object.entries(output).filter(
      ([name]) => JSON.stringify(get(values, name)) !== JSON.stringify(get(defaultValues, name)),
    )
    const fault = await onSubmit(output, Object.fromEntries(changes) as Partial<Output>)
    if (!fault) return
    const isOurs = fault.field && get(values, fault.field) !== undefined
    form.setError(isOurs ? (fault.field as Path<Values>) : 'root', { message: fault.message })
  }

  return {
    values,
    submitCount,
    submit: () => (isSubmitting ? Promise.resolve() : form.handleSubmit(send)()),
    fault:
      errors.root?.message ??
      (Object.keys(errors).length > 0 ? 'Check what is marked above.' : undefined),
    hasUnsaved: isDirty && !isSubmitting && !isSubmitSuccessful,
    bind: (name) => ({
      value: get(values, name),
      error: (get(errors, name) as Fault | undefined)?.message,
      onChange(value): void {
        form.setValue(name, value, { shouldDirty: true })
        if (isSubmitted) void form.trigger()
      },
    }),
  }
}

/** A form's main button, with the reason if it failed. It also asks before what was typed is lost. */
export function Submit({
  form,
  label,
  danger,
}: {
  form: Pick<Form<FieldValues>, 'submit' | 'fault' | 'hasUnsaved' | 'submitCount'>
  label: string
  danger?: boolean
}): ReactElement {
  const navigation = useNavigation()
  const marked = useContext(ScreenFields)
  useEffect(() => {
    if (form.submitCount > 0) marked.showFirst()
  }, [form.submitCount, marked])
  usePreventRemove(form.hasUnsaved, async ({ data }) => {
    if (
      await confirm({
        title: 'Discard your changes?',
        yes: 'Discard',
        no: 'Keep editing',
        danger: true,
      })
    )
      navigation.dispatch(data.action)
  })
  return (
    <>
      {form.fault ? <Notice tone="danger" title={form.fault} /> : null}
      <Button label={label} kind={danger ? 'danger' : 'primary'} onPress={form.submit} />
    </>
  )
}

import type { FC, ReactElement, ReactNode } from 'react';
import { useKnob, type Knob } from '../knob';

export const Group: FC<{ title: string; children: ReactNode }> = ({ title, children }) => (
    <section>
        <h2>{title}</h2>
        {children}
    </section>
);

export const Action: FC<{ label: string; onClick: () => unknown }> = ({ label, onClick }) => (
    <button data-control={label} onClick={onClick}>
        {label}
    </button>
);

interface ChoiceProps<Value> {
    label: string;
    options: readonly Value[];
    value: Value;
    onChange: (value: Value) => void;
}

export const Choice = <Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement => (
    <div className="choice" role="group" aria-label={label}>
        <span>{label}</span>
        {options.map(option => (
            <button
                key={option}
                data-control={`${label}: ${option}`}
                aria-pressed={option === value}
                onClick={() => onChange(option)}>
                {option}
            </button>
        ))}
    </div>
);

export const KnobChoice = <Value extends string>({
    knob,
    ...choice
}: Pick<ChoiceProps<Value>, 'label' | 'options'> & { knob: Knob<Value> }): ReactElement => (
    <Choice {...choice} value={useKnob(knob)} onChange={knob.set} />
);

/** A line of text and a button that acts on it. */
export const Entry: FC<{ label: string; initial: string; onSubmit: (text: string) => void }> = ({
    label,
    initial,
    onSubmit,
}) => (
    <form
        onSubmit={event => {
            event.preventDefault();
            onSubmit(event.currentTarget.querySelector('input')?.value ?? '');
        }}>
        <input aria-label={label} defaultValue={initial} />
        <button data-control={label}>{label}</button>
    </form>
);

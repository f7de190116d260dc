import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Field from '../../components/Field';
import { readEmail } from '../../core/account/signIn';

interface EmailFormProps {
    value: string;
    submitLabel: string;
    error?: string | null;
    autoFocus?: boolean;
    onChange: (typed: string) => void;
    onSubmit: (email: string) => void;
}

const EmailForm: FC<EmailFormProps> = ({ value, submitLabel, error, autoFocus, onChange, onSubmit }) => {
    const { t } = useTranslation('account');
    const [refused, setRefused] = useState<string | null>(null);
    const submit = () => {
        const email = readEmail(value);
        return email ? onSubmit(email) : setRefused(value);
    };
    return (
        <Box gap="s">
            <Field
                label={t('signIn.emailLabel')}
                placeholder={t('signIn.emailPlaceholder')}
                value={value}
                error={refused === value ? t('signIn.emailInvalid') : error}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus={autoFocus}
                enterKeyHint="go"
                onChangeText={onChange}
                onSubmitEditing={submit}
            />
            <Button label={submitLabel} onPress={submit} />
        </Box>
    );
};

export default EmailForm;

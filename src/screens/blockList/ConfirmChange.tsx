import Hourglass from 'lucide-react-native/icons/hourglass';
import type { FC } from 'react';
import ConfirmPopup from '../../components/ConfirmPopup';
import Notice from '../../components/Notice';
import type { Change } from '../../core/protection/changes';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useWaitNote } from '../../hooks/useCoolingOff';
import { requestChanges } from '../../store/protection/coolingOff';

interface ConfirmChangeProps {
    change: Change;
    loosens: boolean;
    title: string;
    body: string;
    confirmLabel: string;
    onClose: () => void;
}

const ConfirmChange: FC<ConfirmChangeProps> = ({ change, loosens, ...popup }) => {
    const dispatch = useAppDispatch();
    const waitNote = useWaitNote();
    return (
        <ConfirmPopup {...popup} variant="danger" onConfirm={() => dispatch(requestChanges([change]))}>
            {loosens && waitNote !== '' && <Notice glyph={Hourglass} text={waitNote} />}
        </ConfirmPopup>
    );
};

export default ConfirmChange;

import BottomSheet from '@gorhom/bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppFrame } from '../AppFrame';
import { SheetTextInput } from './SheetTextInput';

function InputInSheet({ value }) {
    return (
        <AppFrame>
            <BottomSheet>
                <SheetTextInput aria-label="Search" value={value} />
            </BottomSheet>
        </AppFrame>
    );
}

test('typed text stays while the value is stale', () => {
    render(<InputInSheet value="" />);
    fireEvent.changeText(screen.getByLabelText('Search'), 'L');
    fireEvent.changeText(screen.getByLabelText('Search'), 'Lis');

    screen.rerender(<InputInSheet value="L" />);

    expect(screen.getByLabelText('Search')).toHaveDisplayValue('Lis');
});

test('the value controls the input again once it has equaled the typed text', () => {
    render(<InputInSheet value="" />);
    fireEvent.changeText(screen.getByLabelText('Search'), 'Lis');
    screen.rerender(<InputInSheet value="Lis" />);

    screen.rerender(<InputInSheet value="" />);

    expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
});

test('a value that was never typed replaces the typed text', () => {
    render(<InputInSheet value="" />);
    fireEvent.changeText(screen.getByLabelText('Search'), 'gear');

    screen.rerender(<InputInSheet value="Gear" />);

    expect(screen.getByLabelText('Search')).toHaveDisplayValue('Gear');
});

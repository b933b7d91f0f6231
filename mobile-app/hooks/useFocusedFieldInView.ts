import { useRef } from 'react';
import {
    Platform,
    type ScrollView,
    type ScrollViewProps,
    TextInput,
} from 'react-native';

const ROOM_FOR_AN_ERROR = 36;

/**
 * Props for a ScrollView that the keyboard shrinks. Android and browsers then
 * scroll to the focused field by themselves, and iOS does not.
 */
export function useFocusedFieldInView() {
    const ref = useRef<ScrollView>(null);
    const scrolled = useRef(0);
    if (Platform.OS !== 'ios') return {};

    function reveal() {
        const field = TextInput.State.currentlyFocusedInput();
        ref.current
            ?.getNativeScrollRef()
            ?.measureInWindow((_x, top, _width, height) => {
                field?.measureInWindow(
                    (_left, fieldTop, _fieldWidth, fieldHeight) => {
                        const hidden =
                            fieldTop +
                            fieldHeight +
                            ROOM_FOR_AN_ERROR -
                            (top + height);
                        if (hidden > 0)
                            ref.current?.scrollTo({
                                y: scrolled.current + hidden,
                            });
                    }
                );
            });
    }
    const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
        scrolled.current = nativeEvent.contentOffset.y;
    };
    return { ref, onScroll, onLayout: reveal };
}

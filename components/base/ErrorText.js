import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import StyledText from './StyledText';

export default function ErrorText({message}) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <StyledText color="errorText" role="alert">
      {message}
    </StyledText>
  );
}

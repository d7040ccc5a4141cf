import StyledText from './StyledText';

export default function ErrorText({message}) {
  if (!message) {
    return null;
  }
  return (
    <StyledText color="errorText" role="alert" aria-live="polite">
      {message}
    </StyledText>
  );
}

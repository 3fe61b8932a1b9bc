.system-banner {
  position: fixed;
  z-index: 10000;
  inset: var(--inset-top) 8px auto;
  display: grid;
  grid-template-columns: 38px 1fr;
  column-gap: 10px;
  padding: 14px;
  border: 0;
  border-radius: 22px;
  background: light-dark(#f0f0f4e6, #303033e6);
  backdrop-filter: blur(20px);
  box-shadow: 0 8px 32px #0004;
  font: 15px/20px Inter-Regular;
  text-align: start;
  cursor: pointer;
  transition: translate 250ms ease-out;

  @starting-style {
    translate: 0 -160%;
  }

  &::before {
    content: '♥';
    grid-row: span 2;
    align-self: center;
    border-radius: 9px;
    background: linear-gradient(135deg, #8178fb, #f0568f);
    color: #fff;
    font: 20px/38px Inter-Regular;
    text-align: center;
  }

  strong {
    font: 15px/20px Inter-SemiBold;
  }
}

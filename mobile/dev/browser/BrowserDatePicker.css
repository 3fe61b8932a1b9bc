.date-picker {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  gap: 8px;
  padding: 10px 10px max(var(--inset-bottom), 10px);
  background: #0007;

  > * {
    display: grid;
    border-radius: 18px;
    background: light-dark(#fff, #1c1c1e);
  }

  h2 {
    margin: 18px 16px 0;
    color: light-dark(#63636b, #9a9aa0);
    font: 13px Inter-SemiBold;
    text-align: center;
  }

  input {
    margin: 16px;
    padding: 16px;
    border: 0;
    border-radius: 12px;
    background: light-dark(#ececf1, #2c2c2e);
    font: 22px Inter-Medium;
  }

  button {
    height: 56px;
    place-content: center;
    border: 0;
    color: light-dark(#5146e0, #a39dff);
    font: 17px Inter-Regular;
    cursor: pointer;
  }

  button[type='submit'] {
    border-top: 1px solid light-dark(#dcdce3, #3a3a3a);
    background: none;
    font-family: Inter-SemiBold;
  }
}

.watch {
  --strap: #34363c;
  --metal: linear-gradient(145deg, #8a8c93, #3a3b40 35%, #2a2b2f 65%, #6a6c73);
  display: grid;
  place-items: center;
  padding: 30px 0;
  background: linear-gradient(transparent, var(--strap) 12%, var(--strap) 88%, transparent) center /
    134px 100% no-repeat;
}
.watch-case,
.watch-ripple {
  grid-area: 1 / 1;
  box-sizing: border-box;
  width: 212px;
  height: 252px;
  border-radius: 58px;
}
.watch-case {
  position: relative;
  padding: 4px;
  background: var(--metal);
  box-shadow: 0 10px 24px #0009;
}

/* The Digital Crown and the side button. */
.watch-case::before,
.watch-case::after {
  content: '';
  position: absolute;
  left: 100%;
}
.watch-case::before {
  top: 60px;
  width: 10px;
  height: 40px;
  border-radius: 2px 6px 6px 2px;
  background: repeating-linear-gradient(#7b7d84 0 2px, #3a3b40 2px 4px);
}
.watch-case::after {
  top: 126px;
  width: 3px;
  height: 60px;
  border-radius: 0 3px 3px 0;
  background: #55565c;
}

.watch-ripple {
  animation: watch-ripple 0.6s ease-out 2;
}
@keyframes watch-ripple {
  from {
    box-shadow: 0 0 0 0 var(--accent);
  }
  to {
    box-shadow: 0 0 0 24px transparent;
  }
}

.watch-workout {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 8px 12px;
  border-radius: 12px;
  background: #4cd9641a;
  font-weight: 600;
}
.watch-workout small {
  display: block;
}

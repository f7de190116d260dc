/* A picture can be as small as 260 px, so no words are set under 4.6vw. */

* {
    box-sizing: border-box;
    margin: 0;
    min-width: 0;
    min-height: 0;
}
body {
    font: 5.4vw/1.22 Figtree-SemiBold;
    color: #221b2e;
}
body > div {
    position: relative;
    width: 100vw;
    height: 100vw;
    overflow: hidden;
    isolation: isolate;
}
h1 {
    font: 7.4vw/1.1 Figtree-ExtraBold;
    letter-spacing: -0.015em;
    text-wrap: balance;
}
p {
    text-wrap: pretty;
}
.sentence {
    display: inline-block;
}
svg {
    display: block;
    width: 100%;
}

:is(.dialog, .documentary, .panel, .advert, .guest, .specimen, .inscription) > svg {
    position: absolute;
    inset: 0;
    height: 100%;
    z-index: -1;
}

.news {
    display: grid;
    grid-template-rows: 66vw 1fr 12vw;
    background: #fff;
    .flash {
        position: absolute;
        top: 4vw;
        left: 4vw;
        padding: 1.2vw 2.6vw;
        background: #c8102e;
        color: #fff;
        font: 4.6vw Figtree-ExtraBold;
        text-transform: uppercase;
    }
    h1,
    p {
        padding: 0 5vw;
        align-content: center;
    }
    h1 {
        border-top: 1.2vw solid #c8102e;
    }
    p {
        background: #14245c;
        color: #ffe066;
    }
}

.chat {
    display: grid;
    grid-template-rows: 22vw 1fr;
    background: #fff;
    .contact {
        display: flex;
        align-items: center;
        gap: 3vw;
        padding: 0 5vw;
        background: #e4dcff;
    }
    svg {
        width: 16vw;
    }
    .thread {
        display: grid;
        align-content: center;
        justify-items: start;
        gap: 2.2vw;
        padding: 0 5vw;
    }
    p {
        max-width: 78vw;
        padding: 2.5vw 4vw;
        border-radius: 5vw 5vw 5vw 1vw;
        background: #ecebf0;
        font-size: 5.8vw;
    }
    .sent {
        justify-self: end;
        border-radius: 5vw 5vw 1vw;
        background: #1a63d8;
        color: #fff;
    }
}

.call {
    display: grid;
    justify-items: center;
    align-content: center;
    gap: 1.6vw;
    background: linear-gradient(#3d4f86, #171c36);
    color: #fff;
    .portrait {
        width: 38vw;
        margin-bottom: 1vw;
        border-radius: 50%;
        overflow: hidden;
    }
    h1 {
        font-size: 9vw;
    }
    .answers {
        display: grid;
        grid-template-columns: 40vw 40vw;
        margin-top: 4vw;
        text-align: center;
    }
    .answers svg {
        width: 16vw;
        margin: 0 auto 1.5vw;
        border-radius: 50%;
        background: #e5484d;
    }
    .accept svg {
        background: #25b35f;
        rotate: -135deg;
    }
}

.dialog {
    display: grid;
    place-items: center;
    .window {
        width: 86vw;
        border: 0.7vw solid;
        background: #ece9e2;
        box-shadow: 2vw 2vw #0005;
    }
    .bar {
        height: 7vw;
        border-bottom: 0.7vw solid;
        background: radial-gradient(circle at 4vw 50%, #fff 1.5vw, #2b3fa8 1.6vw);
    }
    .message {
        display: grid;
        grid-template-columns: 19vw 1fr;
        align-items: center;
        gap: 4vw;
        padding: 4vw 5vw 3vw;
    }
    .window > p {
        padding: 0 5vw;
    }
    .buttons {
        display: flex;
        justify-content: end;
        gap: 3vw;
        padding: 5vw;
    }
    .buttons p {
        padding: 2vw 4vw;
        border: 0.5vw solid;
        background: #fff;
        box-shadow: 0.7vw 0.7vw;
    }
}

.profile {
    padding: 5vw 7vw;
    background: linear-gradient(135deg, #ff8a5c, #f0457e);
    .card {
        height: 100%;
        border-radius: 5vw;
        overflow: hidden;
        background: #fff;
        rotate: -2deg;
    }
    h1 {
        padding: 3.5vw 5vw 0.5vw;
    }
    .distance {
        padding: 0 5vw 2.5vw;
        color: #655e73;
        font-size: 4.8vw;
    }
    p {
        padding: 0 5vw;
    }
}

.review {
    background: #fff;
    .rating {
        display: grid;
        grid-template-columns: 1fr 40vw;
        align-items: center;
        padding: 6vw 6vw 4vw;
    }
    h1 {
        font-size: 8.4vw;
    }
    p {
        padding: 0 6vw;
        font-size: 6.2vw;
    }
}

.chart {
    display: grid;
    align-content: space-evenly;
    padding: 1vw 7vw;
    background: #fffdf7;
    .pie {
        justify-self: center;
        width: 48vw;
        padding: 12vw;
        border-radius: 50%;
    }
    .pie svg {
        padding: 4vw;
        border-radius: 50%;
        background: #fffdf7;
        overflow: visible;
    }
    .legend {
        display: grid;
        gap: 1.2vw;
    }
    .legend p::before {
        content: '';
        display: inline-block;
        width: 4vw;
        height: 4vw;
        margin-right: 2.5vw;
        border-radius: 1vw;
        background: var(--color);
    }
    .measure::after {
        content: '';
        display: block;
        width: var(--length);
        height: 11vw;
        margin-top: 1.5vw;
        border-radius: 0 2vw 2vw 0;
        background: var(--color);
    }
}

.poster {
    padding: 8vw 9vw 0;
    background: #0c0b10;
    color: #fff;
    text-align: center;
    svg {
        outline: 0.3vw solid #fff;
        outline-offset: 1vw;
    }
    h1 {
        margin-top: 7vw;
        font: 11vw/1 Newsreader-Regular;
        letter-spacing: 0.04em;
        text-transform: uppercase;
        color: #f3cf7a;
    }
    p {
        margin-top: 1vw;
        font: 6vw/1.15 Newsreader-Regular;
        text-wrap: balance;
    }
}

.documentary p {
    position: absolute;
    inset: auto 5vw 5vw;
    padding: 2.5vw 3vw;
    border-radius: 2vw;
    background: #000c;
    color: #ffe866;
    font-size: 5.8vw;
    text-align: center;
    text-wrap: balance;
}

.comic {
    display: grid;
    grid-template: 1fr 1fr / 1fr 1fr;
    gap: 1vw;
    background: #221b2e;
    .panel {
        position: relative;
        isolation: isolate;
        padding: 2.5vw;
    }
    p {
        position: relative;
        height: 17vw;
        padding: 0 1.5vw;
        align-content: center;
        border-radius: 4vw;
        background: #fff;
        font-size: 5vw;
        line-height: 1.12;
        text-align: center;
        text-wrap: balance;
    }
    p::after {
        content: '';
        position: absolute;
        top: 99%;
        left: 46%;
        border: 2vw solid transparent;
        border-top: 2.6vw solid #fff;
    }
}

.captcha {
    display: grid;
    grid-template: 1fr auto auto / repeat(3, 1fr);
    gap: 1.5vw;
    padding: 4vw;
    background: #fff;
    h1 {
        grid-column: span 3;
        padding: 0 5vw;
        align-content: center;
        background: #1a63d8;
        color: #fff;
        font-size: 7vw;
    }
}

.exhibit {
    display: grid;
    justify-items: center;
    align-content: space-evenly;
    background: radial-gradient(circle at 50% 20%, #9b3440, #55161f);
    svg {
        width: 72vw;
        border: 4vw ridge #dfb04c;
        box-shadow: 0 2vw 3vw #0007;
    }
    .label {
        width: 84vw;
        padding: 3.5vw 4.5vw;
        background: #fffdf7;
    }
    h1 {
        font: 8vw/1.1 Newsreader-Regular;
    }
    p {
        font-size: 5vw;
    }
}

.advert {
    display: grid;
    grid-template-rows: 1fr auto auto;
    justify-items: center;
    gap: 3vw;
    padding: 6vw;
    text-align: center;
    h1 {
        font-size: 9.4vw;
        line-height: 1;
        text-transform: uppercase;
        rotate: -2deg;
    }
    p {
        text-wrap: balance;
    }
    .action {
        padding: 2.4vw 8vw;
        border-radius: 9vw;
        background: #c8102e;
        box-shadow: 0 1vw #221b2e;
        color: #fff;
        font: 6vw Figtree-ExtraBold;
    }
}

.meeting {
    display: grid;
    grid-template: 1fr 35vw 35vw / 1fr 1fr;
    gap: 2vw;
    padding: 3vw;
    background: #111217;
    color: #fff;
    h1 {
        grid-column: span 2;
        align-content: center;
        text-align: center;
    }
    .guest {
        position: relative;
        isolation: isolate;
        border-radius: 3vw;
        overflow: hidden;
    }
    p {
        position: absolute;
        top: 0;
        padding: 0.8vw 2.4vw;
        border-radius: 0 0 2vw;
        background: #000c;
        font-size: 4.6vw;
    }
}

.specimen p {
    position: absolute;
    inset: 76vw 7vw 2vw;
    align-content: center;
    color: #f4f8dc;
    font-size: 5.8vw;
    text-align: center;
    text-wrap: balance;
}

.inscription {
    padding: 9vw 5vw;
    color: #f7f1e4;
    text-align: center;
    h1 {
        font: 6.4vw/1.2 Newsreader-Regular;
        letter-spacing: 0;
    }
    p {
        margin-top: 3vw;
        color: #ecd3a6;
        font-size: 4.6vw;
    }
}

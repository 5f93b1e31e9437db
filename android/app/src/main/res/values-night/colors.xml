<resources>
    <color name="primary">#9FD8AB</color>
</resources>

<resources>
    <!-- The heart of src/assets/icon.svg, in a 24 x 24 viewport. -->
    <string name="heart_path" translatable="false">M2 9.5 a5.5 5.5 0 0 1 9.591 -3.676 a0.56 0.56 0 0 0 0.818 0 A5.49 5.49 0 0 1 22 9.5 c0 2.29 -1.5 4 -3 5.5 l-5.492 5.313 a2 2 0 0 1 -3 0.019 L5 15 c-1.5 -1.5 -3 -3.2 -3 -5.5 Z</string>
</resources>
